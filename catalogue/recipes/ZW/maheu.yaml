title: {fr: Maheu, en: Maheu}
aliases: [mahewu, amahewu]
summary:
  fr: Boisson aigrelette de maïs et d’éleusine, emportée aux champs pour couper la faim.
  en: A tangy drink of maize and finger millet, carried to the fields to keep hunger off.
type: drink
servings: 6
minutes: 150
frequency: everyday
keeps: 1
same_as: sz-emahewu
advance:
  hours: 24
  fr: Cuisez la farine de maïs 15 min dans l’eau. Une fois tiède, ajoutez la farine d’éleusine, couvrez et laissez surir dans un récipient ébouillanté.
  en: Cook the maize flour in the water for 15 min. Once lukewarm, add the finger millet flour, cover and leave to sour in a scalded container.
art: {vessel: glass, plating: pool, sauce: creamy beige}
ingredients:
  - 120 g maize_flour
  - 1.7 l water
  - 40 g finger_millet_flour | maltée | malted
  - 70 g sugar
steps:
  - fr: Sentez la boisson, qui doit être nettement acide et un peu pétillante ; jetez-la si elle a moisi ou sent mauvais.
    en: Smell the drink, which should be cleanly sour and slightly fizzy; throw it out if mouldy or foul.
  - fr: Faites-la bouillir 5 min en remuant, car le malt est encore cru, puis ajoutez le sucre.
    en: Boil it for 5 min, stirring, as the malt is still raw, then add the sugar.
  - fr: Refroidissez-la vite et mettez-la 2 h au réfrigérateur. Remuez, servez sans filtrer et finissez-la le lendemain au plus tard.
    en: Cool it quickly and refrigerate for 2 h. Stir, serve unstrained and finish it by the next day.
