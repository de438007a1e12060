export class FakeCamera {
  CameraView = () => null;
}
