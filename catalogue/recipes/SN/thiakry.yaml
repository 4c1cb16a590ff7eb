title: {fr: Thiakry, en: Thiakry}
aliases: [caakri, chakery, tiakri]
summary:
  fr: Gros couscous de mil mêlé de lait caillé sucré, servi bien frais en dessert ou le matin.
  en: Coarse millet couscous folded into sweet soured milk, served cold for dessert or in the morning.
type: dessert
meals: [breakfast]
servings: 6
minutes: 60
frequency: everyday
occasions: [iftar, suhoor, ceremony]
keeps: 2
same_as: ml-degue
art: {vessel: calabash, plating: pool, base: porridge cream, toppings: [raisin, coconut], finish: spice}
ingredients:
  - 250 g millet_couscous | à gros grains | coarse
  - 250 ml water
  - 20 g butter
  - 50 g raisins optional
  - 750 ml soured_milk
  - 120 g condensed_milk
  - 2 pinch nutmeg
  - 1 tbsp desiccated_coconut optional
steps:
  - fr: Mouillez le couscous de mil avec l’eau, attendez 5 min, puis cuisez-le 12 min à la vapeur.
    en: Wet the millet couscous with the water, wait 5 min, then steam it for 12 min.
  - fr: Égrenez-le chaud avec le beurre et les raisins secs, étalez-le et laissez-le refroidir 30 min.
    en: Fluff it while hot with the butter and raisins, spread it out and cool for 30 min.
  - fr: Lissez le lait caillé avec le lait concentré sucré et la muscade.
    en: Stir the soured milk smooth with the condensed milk and nutmeg.
  - fr: Mélangez au mil juste avant de servir et poudrez de noix de coco râpée.
    en: Fold into the millet just before serving and sprinkle with the desiccated coconut.
