import { COLORS } from '~/constants/theme';

const CHARACTER_WIDTH = 9.6;
const HEIGHT = 40;

interface TextPillProps {
  text: string;
  x: number;
  y: number;
  scale: number;
  fill: string;
}

/** `x` and `y` are the centre. */
export function TextPill({ text, x, y, scale, fill }: TextPillProps) {
  const width = text.length * CHARACTER_WIDTH + 32;

  return (
    <g transform={`translate(${x} ${y}) scale(${scale})`}>
      <rect
        x={-width / 2}
        y={-HEIGHT / 2}
        width={width}
        height={HEIGHT}
        rx={HEIGHT / 2}
        fill={fill}
      />
      <text y={6} fontSize={18} textAnchor="middle" fill={COLORS.light.onMood}>
        {text}
      </text>
    </g>
  );
}
