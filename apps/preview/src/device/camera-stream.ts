export function openCameraStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ audio: true, video: true });
}

export function closeCameraStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}
