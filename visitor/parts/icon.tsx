/** @jsxImportSource preact */
const MICROPHONE = "M9 6a3 3 0 0 1 6 0v5a3 3 0 0 1-6 0zM5 11a7 7 0 0 0 14 0M12 18v3";
const CAMERA = "M5 6h8a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2zM15 11l6-3v8l-6-3";
const SLASH = "M3 3l18 18";

const paths = {
  phone: "M5 4h4l1 5-2 1a13 13 0 0 0 6 6l1-2 5 1v4l-1 1A15 15 0 0 1 4 5z",
  microphone: MICROPHONE,
  microphoneOff: MICROPHONE + SLASH,
  camera: CAMERA,
  cameraOff: CAMERA + SLASH,
  back: "M15 5l-7 7 7 7",
  next: "M9 6l6 6-6 6",
  door: "M6 21V4h12v17M3 21h18M14 12v1",
  bell: "M5 16a7 7 0 0 1 14 0zM3 20h18M12 9V6M10 5h4",
  unlock: "M5 11h14v9H5zM8 11V7a4 4 0 0 1 8-1",
  warning: "M12 3a9 9 0 1 0 .01 0M12 8v5M12 16v.1",
};

export type IconName = keyof typeof paths;

export const Icon = ({ name }: { name: IconName }) => (
  <svg data-icon={name} viewBox="0 0 24 24" aria-hidden="true">
    <path d={paths[name]} />
  </svg>
);
