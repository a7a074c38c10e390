import { Image } from "expo-image";
import { useEffect, useImperativeHandle, useState } from "react";

const WIDTH = 1500;
const HEIGHT = 2000;

function drawLandscape() {
  const canvas = Object.assign(document.createElement("canvas"), {
    width: WIDTH,
    height: HEIGHT,
  });
  const context = canvas.getContext("2d");
  const sky = context.createLinearGradient(0, 0, 0, HEIGHT);
  sky.addColorStop(0, "#4dabf7");
  sky.addColorStop(0.7, "#ffe8cc");
  context.fillStyle = sky;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = "#5c7296";
  context.fill(new Path2D("M0 1250l380-480 260 300 330-420 530 620V2000H0z"));
  context.fillStyle = "#2b8a3e";
  context.fill(new Path2D("M0 1560q700-300 1500-40V2000H0z"));
  return canvas.toDataURL("image/jpeg");
}

/** Stands in for expo-camera's view: it shows and captures one drawn picture. */
export default function CameraView({ ref, style, onCameraReady }) {
  const [uri] = useState(drawLandscape);

  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri }) }));
  useEffect(() => {
    onCameraReady();
  }, [onCameraReady]);

  return <Image source={uri} alt="" style={style} />;
}
