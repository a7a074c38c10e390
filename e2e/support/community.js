const { randomUUID } = require("node:crypto");

const { expect } = require("@playwright/test");

const { launchApp } = require("./app");
const { signIn } = require("./members");

const PUNTA_ARENAS = { name: "Punta Arenas", code: "12101" };

function buildUniqueText(text) {
  return `${text} ${randomUUID().slice(0, 6)}`;
}

/** Publishes through the API, in Punta Arenas by default: the seed has no posts there. */
function createPost(member, fields) {
  return member.callApi("POST", "/posts", {
    text: buildUniqueText("Corte de luz en el centro"),
    commune: PUNTA_ARENAS.code,
    ...fields,
  });
}

/** Resolves once the page has asked for its area's live events. */
function waitForAreaSubscription(page) {
  return new Promise((resolve) => {
    page.on("websocket", (socket) =>
      socket.on("framesent", ({ payload }) => {
        if (payload.includes("area:subscribe")) {
          resolve();
        }
      }),
    );
  });
}

/** Installs the app and opens Community, as `member` or as a guest. */
async function openCommunity(page, { member, ...launchOptions } = {}) {
  const subscription = waitForAreaSubscription(page);
  await launchApp(page, { city: PUNTA_ARENAS.name, ...launchOptions });
  if (member) {
    await signIn(page, member);
  }
  await page.getByTestId("tab-community").click();
  await expect(page.getByTestId("community-screen")).toBeVisible();
  await subscription;
}

function getPostCard(page, text) {
  return page
    .getByTestId("community-screen")
    .getByTestId("post-card")
    .filter({ hasText: text });
}

/** Returns a PNG larger than the app uploads, in the shape that a file chooser takes. */
async function drawPhoto(page, hue, { width = 2400, height = 1800 } = {}) {
  const dataUri = await page.evaluate(
    (options) => {
      const canvas = Object.assign(document.createElement("canvas"), {
        width: options.width,
        height: options.height,
      });
      const context = canvas.getContext("2d");
      context.scale(canvas.width / 100, canvas.height / 100);
      const shapes = [
        "M0 0h100v100H0z",
        "M0 62l24-28 17 18 22-24 37 36v36H0z",
        "M0 80q45-16 100-4v24H0z",
      ];
      shapes.forEach((shape, index) => {
        context.fillStyle = `hsl(${options.hue} 45% ${78 - index * 22}%)`;
        context.fill(new Path2D(shape));
      });
      return canvas.toDataURL("image/png");
    },
    { hue, width, height },
  );
  return {
    name: `photo-${hue}.png`,
    mimeType: "image/png",
    buffer: Buffer.from(dataUri.split(",")[1], "base64"),
  };
}

/** Picks one drawn photo per entry of `hues` from the open Compose screen. */
async function pickPhotos(page, hues) {
  const files = await Promise.all(hues.map((hue) => drawPhoto(page, hue)));
  const chooser = page.waitForEvent("filechooser");
  await page.getByTestId("photo-library").click();
  await (await chooser).setFiles(files);
}

/** Uploads drawn photos through the API, and returns their media ids. */
async function uploadPhotos(page, member, hues, size) {
  const mediaIds = [];
  for (const hue of hues) {
    const { name, buffer } = await drawPhoto(page, hue, size);
    const body = new FormData();
    body.append("file", new Blob([buffer]), name);
    mediaIds.push((await member.callApi("POST", "/media", body)).id);
  }
  return mediaIds;
}

module.exports = {
  buildUniqueText,
  createPost,
  getPostCard,
  openCommunity,
  pickPhotos,
  uploadPhotos,
};
