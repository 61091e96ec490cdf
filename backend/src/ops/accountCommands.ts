import {InvalidArgumentError, type Command} from 'commander';
import {changeAccountPhone} from '../account/changePhone';
import {parsePhoneArgument} from './parsePhoneArgument';
import type {RunTransaction} from './runTransaction';

export function addAccountCommands(
  program: Command,
  runTransaction: RunTransaction,
): void {
  program
    .command('account')
    .description('move an account to a new number')
    .command('move <phone> <newPhone>')
    .description(
      "move a family's or a provider's account, and sign it out everywhere",
    )
    .action(async (phoneInput: string, newPhoneInput: string) => {
      const phone = parsePhoneArgument(phoneInput);
      const newPhone = parsePhoneArgument(newPhoneInput);
      const name = await runTransaction(async transaction => {
        const user = await transaction.queryOptional<{
          id: string;
          name: string;
        }>('SELECT id, name FROM users WHERE phone = $1 AND name IS NOT NULL', [
          phone,
        ]);
        if (!user) {
          throw new InvalidArgumentError(`No account has the number ${phone}.`);
        }
        await changeAccountPhone(transaction, user.id, newPhone);
        return user.name;
      });
      console.log(`${name} now signs in with ${newPhone}.`);
    });
}
