export const photoPlan = {
  open: 'See it in my markers',
  title: 'Photo plan',
  views: {
    photo: 'Photo',
    markers: 'In my markers',
  },
  markerLimit: 'Up to {{limit}} markers',
  hint: 'Tap one to see where it goes',
  fewer: 'Fewer markers',
  more: 'More markers',
  share: '{{percent}}%',
  highlight: 'Where {{code}} goes',
  save: 'Save as palette',
};
