import {addressRoutes} from '@kushalam/domain/contract/addresses';
import type {Context} from '../../platform/context';
import type {Feature} from '../../platform/feature';
import {createEndpoint} from '../../platform/http/endpoint';
import {addAddress} from './addAddress';
import {deleteAddress} from './deleteAddress';
import {listAddresses} from './listAddresses';

export function createAddressFeature(context: Context): Feature {
  return {
    endpoints: [
      createEndpoint(context, addressRoutes.listAddresses, listAddresses),
      createEndpoint(context, addressRoutes.addAddress, addAddress),
      createEndpoint(context, addressRoutes.deleteAddress, deleteAddress),
    ],
  };
}
