const howTo = 'Export it as MP4 with H.264 video and AAC sound, for example with HandBrake’s “Fast 720p30”.';

export const video = {
  name: 'Video',
  upload: 'Upload a video',
  replace: 'Replace the video',
  limits: 'MP4 or MOV with H.264 video, up to {{limit}} MB.',
  offline: 'Video needs a connection',
  failed: 'The video did not play',
  refusals: {
    container: `This is not an MP4 or MOV file. ${howTo}`,
    noPicture: `This file has no picture. ${howTo}`,
    picture: `This video is encoded as {{codec}}, which not every phone can play. ${howTo}`,
    profile: `This video has a colour depth or resolution that phones cannot play. ${howTo}`,
    sound: `This video’s sound is encoded as {{codec}}, which not every phone can play. ${howTo}`,
    tooDense:
      'This video has too much data between its key frames to be streamed. Export it with a key frame every 2 seconds, at no more than 20 Mbit/s.',
    damaged: `This video is damaged or incomplete. ${howTo}`,
  },
};
