import { emailSchema } from '@certspar/core';
import { changeRole, listOperators } from '../../services/operations/roles';
import { parsedBy, type Commands } from '../tools';

const CHANGES = [
  { name: 'grant', role: 'operator', description: 'make an account an operator' },
  { name: 'revoke', role: 'learner', description: 'make an operator a learner again' },
] as const;

export const roleCommands: Commands = (program, { withData, print, printTable }) => {
  const roles = program.command('roles').description('choose who may call the operator routes');

  roles
    .command('list')
    .description('list the operators')
    .action(async () => {
      const { items } = await withData(listOperators);
      printTable(items, { 'E-mail': ({ email }) => email, Name: ({ displayName }) => displayName });
    });

  for (const { name, role, description } of CHANGES) {
    roles
      .command(name)
      .description(description)
      .argument('<email>', 'the address that the account signs in with', parsedBy(emailSchema))
      .action(async (email: string) => {
        await withData((context) => changeRole(context, { email, role }));
        print(`${email} now has the ${role} role.`);
      });
  }
};
