import { keepKeysFresh } from '../../sync/account/upkeep';
import type { Service } from '../services';
import { getAccount } from './session';

const keyService: Service = () => keepKeysFresh(getAccount());

export default keyService;
