import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { TIME_ZONE } from '../server/test/support/time.ts';
import { chooseCsvFile } from './import-files.ts';
import { findLink, setPasswordFromLink, signIn } from './support/account.ts';
import { expect, getButton, test } from './support/fixtures.ts';

const ADMIN_EMAIL = 'ha@example.edu';
const LECTURER_EMAIL = 'anh@example.edu';
const CHOSEN_PASSWORD = 'a chosen password';
const STAFF_CSV_LINES = [
  'Staff code,Full name,E-mail,Unit',
  `GV001,Trần Thị Ánh,${LECTURER_EMAIL},Khoa Toán`,
  'GV002,Nguyễn Văn Đức,duc@example.edu,Khoa Vật lý',
];

test.use({ seed: 'empty' });

async function runCreateAdmin({ DATABASE_URL, PUBLIC_URL }) {
  const options = [
    `--email=${ADMIN_EMAIL}`,
    '--name=Phạm Thu Hà',
    '--university=Hồng Hà University',
    `--time-zone=${TIME_ZONE}`,
  ];
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/commands/create-admin.ts', ...options],
    {
      cwd: new URL('../server', import.meta.url),
      env: { ...process.env, DATABASE_URL, PUBLIC_URL },
    },
  );
  return findLink(stdout);
}

test('create-admin, an import and an invitation lead to a first check-in', async ({
  server,
  openApp,
  context,
}) => {
  async function acceptInvitation(link: string, email: string) {
    await setPasswordFromLink(await context.newPage(), link, CHOSEN_PASSWORD);
    const page = await openApp(null);
    await signIn(page, email, CHOSEN_PASSWORD);
    return page;
  }

  // The command reads the system clock, so the server must too.
  server.context.clock.setTime(null);
  const adminPage = await acceptInvitation(
    await runCreateAdmin(server.context.config),
    ADMIN_EMAIL,
  );

  await test.step('import the staff', async () => {
    await adminPage.getByRole('tab', { name: 'More' }).click();
    await getButton(adminPage, /^Admin/).click();
    await getButton(adminPage, /^Add your staff/).click();
    await chooseCsvFile(adminPage, 'Choose file', 'staff.csv', STAFF_CSV_LINES);
    for (const name of ['Set campus point', 'Use my position'])
      await getButton(adminPage, name).click();
    await adminPage.getByText(/^Latitude/).waitFor();
    for (const name of ['Use this point', 'Import']) await getButton(adminPage, name).click();
  });

  await test.step('invite them', async () => {
    for (const name of ['Invite staff', 'Invite 2 people', 'Send invitations'])
      await getButton(adminPage, name).click();
    await expect.poll(() => server.sentMails).toHaveLength(2);
  });

  const mail = server.sentMails.find(({ to }) => to === LECTURER_EMAIL);
  const lecturerPage = await acceptInvitation(findLink(mail.text), LECTURER_EMAIL);
  await getButton(lecturerPage, 'Check in').click();
  await expect(lecturerPage.getByRole('status')).toHaveText(/^Checked in at/);
});
