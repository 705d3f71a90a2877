import { createFakeFile } from '~/dev/fakes/fakeFilePicker';
import { exportBackup } from '~/stores/backupExport';
import { applyRestore } from '~/stores/backupRestore';
import { planRestore } from '~/stores/backupRestorePlan';

export async function exportText(photoStore) {
  const parts = [];
  await exportBackup(photoStore, async (text) => void parts.push(text));
  return parts.join('');
}

/** Returns the plan that it applied. */
export async function restoreText(text, photoStore) {
  const plan = await planRestore(createFakeFile(text), photoStore);
  await applyRestore(plan, photoStore);
  return plan;
}
