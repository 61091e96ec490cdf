import {Disk} from 'flydrive';
import {FSDriver} from 'flydrive/drivers/fs';

export function createFileStore(directory: string): Disk {
  return new Disk(new FSDriver({location: directory, visibility: 'private'}));
}
