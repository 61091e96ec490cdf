import type {Operator} from '@kushalam/domain/contract/account';
import type {Context} from '../platform/context';

export function getOperator({settings}: Context): Promise<Operator> {
  return Promise.resolve({
    name: settings.OPERATOR_NAME,
    email: settings.OPERATOR_EMAIL,
    phone: settings.OPERATOR_PHONE ?? null,
  });
}
