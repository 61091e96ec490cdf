import {phoneSchema} from '@kushalam/domain/contract/fields';
import {z} from 'zod';
import {parseFields} from '../platform/http/parseInput';

export function parsePhoneArgument(input: string): string {
  return parseFields(z.object({phone: phoneSchema}), {phone: input}).phone;
}
