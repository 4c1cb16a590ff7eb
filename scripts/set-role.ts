import { parseArgs } from 'node:util';
import { findUserByEmail } from '../functions/src/storage/auth-users';
import { writeRole } from '../functions/src/storage/roles';

const USAGE = 'Usage: npm run role -- --project <Firebase project id> <e-mail> <editor|cook>';

const { values, positionals } = parseArgs({
  options: { project: { type: 'string' } },
  allowPositionals: true,
});
const [email, role] = positionals;
if (!values.project || !email || (role !== 'editor' && role !== 'cook')) {
  console.error(USAGE);
  process.exit(2);
}
process.env.GOOGLE_CLOUD_PROJECT = values.project;
// Auth answers 403 to a person's credentials unless the request names a quota project.
process.env.GOOGLE_CLOUD_QUOTA_PROJECT ??= values.project;

const user = await findUserByEmail(email);
// Anyone can sign up with someone else's address and a password.
if (user && role === 'editor' && !user.emailVerified) {
  console.error(`${email} is not verified: its owner must sign in once with an e-mailed link.`);
  process.exit(1);
}
if (!user || !(await writeRole(user.uid, role))) {
  console.error(`${email} has no profile in ${values.project}: its owner must finish onboarding.`);
  process.exit(1);
}
console.log(`${email} now has the role "${role}" in ${values.project}.`);
