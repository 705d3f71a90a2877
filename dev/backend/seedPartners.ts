// Makes the two test logins partners, with five days of history. The backend must be running.
import { format } from 'date-fns/format';

import { shiftDate } from '../../functions/src/contracts/localDates';
import { COUNT_TEMPLATE_ID } from '../../functions/src/contracts/partnerEvents';
import { runScript } from '../scripts/childProcesses';
import {
  callFunction,
  createPartnership,
  FunctionError,
  signInWithPassword,
  type Session,
} from './emulatorClient';
import { TEST_LOGINS } from './testLogins';

const MONDAY = 1;

async function seedHistory(partnershipId: string, userA: Session, userB: Session): Promise<void> {
  const terms = { templateId: 'move', weeklyTarget: 5, weekStartsOn: MONDAY } as const;
  const { commitmentId } = await callFunction(
    'proposeCommitment',
    { partnershipId, ...terms },
    userA,
  );
  await callFunction('acceptCommitment', { partnershipId, commitmentId }, userB);

  const checkIn = { partnershipId, type: 'checkin', templateId: 'checkingIn' } as const;
  const celebration = { partnershipId, type: 'celebration', templateId: 'proudOfYou' } as const;
  const completion = {
    partnershipId,
    commitmentId,
    type: 'countUpdate',
    templateId: COUNT_TEMPLATE_ID,
    count: 1,
  } as const;

  const today = format(new Date(), 'yyyy-MM-dd');
  const history = [
    { localDate: shiftDate(today, -4), completedBy: [userA, userB] },
    { localDate: shiftDate(today, -3), completedBy: [userA] },
    { localDate: shiftDate(today, -2), completedBy: [userB] },
    { localDate: shiftDate(today, -1), completedBy: [userA] },
    { localDate: today, completedBy: [userA, userB] },
  ];
  for (const { localDate, completedBy } of history) {
    for (const user of [userA, userB]) {
      await callFunction('sendPartnerEvent', { ...checkIn, localDate }, user);
    }
    for (const user of completedBy) {
      await callFunction('sendPartnerEvent', { ...completion, localDate }, user);
    }
  }
  await callFunction('sendPartnerEvent', { ...celebration, localDate: today }, userB);
}

runScript(async () => {
  const [loginA, loginB] = TEST_LOGINS;
  const names = `${loginA.displayName} and ${loginB.displayName}`;
  const [userA, userB] = await Promise.all([
    signInWithPassword(loginA),
    signInWithPassword(loginB),
  ]).catch((error: Error) => {
    throw new Error(`Sign-in failed (${error.message}). Start "npm run dev" first.`);
  });

  try {
    await seedHistory(await createPartnership(userA, userB), userA, userB);
    console.log(`${names} are now partners.`);
  } catch (error) {
    if (!(error instanceof FunctionError && error.code === 'alreadyPartners')) throw error;
    console.log(`${names} are already partners.`);
  }
});
