title: {fr: Kachumbari, en: Kachumbari}
summary:
  fr: Salade vive de tomate et d’oignon cru, posée à côté de toutes les grillades et du pilau.
  en: A sharp salad of tomato and raw onion, set beside every grill and pilau.
type: side
servings: 4
minutes: 15
frequency: everyday
keeps: 0
art: {vessel: bowl, plating: pool, base: salad red, toppings: [tomato, onion purple, chilli green], finish: herbs}
ingredients:
  - 1 red_onion
  - 4 tomato | fermes | firm
  - 1 green_chilli optional
  - 0.5 bunch fresh_coriander
  - 1 lime
  - salt
steps:
  - fr: Tranchez l’oignon très fin, frottez-le de sel, attendez 5 min et rincez-le pour lui ôter son âcreté.
    en: Slice the onion paper-thin, rub with salt, wait 5 min and rinse to take away its sting.
  - fr: Émincez les tomates, le piment vert et la coriandre.
    en: Finely slice the tomatoes, green chilli and coriander.
  - fr: Mélangez le tout avec le jus du citron vert juste avant de passer à table.
    en: Toss it all with the lime juice just before you sit down.
