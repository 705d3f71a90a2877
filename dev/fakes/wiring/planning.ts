import { createFakeHealthSource } from '../fakeHealthSource';
import { createFakePhotoPicker } from '../fakePhotoPicker';
import { createFakePhotoStore } from '../fakePhotoStore';
import { createFakePushGateway } from '../fakePushGateway';

export function createFakePlanningServices() {
  return {
    pushGateway: createFakePushGateway(),
    photoPicker: createFakePhotoPicker(),
    photoStore: createFakePhotoStore(),
    healthSource: createFakeHealthSource(),
  };
}
