import { watchChancesToSync } from '../platform/connectivity';
import type { Service } from './services';

export const syncOnReturn: Service = ({ sync }) => watchChancesToSync(() => void sync.run());
