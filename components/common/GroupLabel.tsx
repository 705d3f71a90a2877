import { AppText } from './AppText';

/** The upper-case label above a group of rows or fields. */
export function GroupLabel({ title }: { title: string }) {
  return (
    <AppText
      role="heading"
      variant="label"
      color="textMuted"
      className="mt-1.5 uppercase tracking-[0.5px]"
    >
      {title}
    </AppText>
  );
}
