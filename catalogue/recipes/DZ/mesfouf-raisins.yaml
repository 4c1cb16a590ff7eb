title: {fr: Mesfouf aux raisins secs, en: Mesfouf with raisins}
aliases: [mesfouf bel zbib, مسفوف بالزبيب]
summary:
  fr: Le couscous doux du shour, pris avant l’aube pendant le ramadan avec du lait caillé.
  en: The sweet couscous eaten before dawn in Ramadan, with soured milk.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 45
frequency: sometimes
occasions: [suhoor]
keeps: 2
art: {vessel: clay, plating: crown, base: couscous, toppings: [raisin], finish: sugar}
ingredients:
  - 300 g couscous | fin | fine
  - 100 g raisins
  - 40 g butter
  - 2 tbsp icing_sugar
  - 1 tbsp orange_blossom_water
  - 600 ml soured_milk
  - 1 pinch salt
steps:
  - fr: Passez le couscous sous l’eau, égouttez-le et laissez-le gonfler 10 min. Arrosez les raisins secs d’eau de fleur d’oranger.
    en: Run water through the couscous, drain and leave to swell for 10 min. Sprinkle the raisins with the orange blossom water.
  - fr: Égrenez-le et cuisez-le 15 min à la vapeur, puis aérez-le avec un peu d’eau froide et le sel.
    en: Loosen the grains and steam for 15 min, then fluff with a little cold water and the salt.
  - fr: Remettez-le 15 min dans le panier, par-dessus les raisins secs.
    en: Return it to the steamer for 15 min, on top of the raisins.
  - fr: Incorporez le beurre, voilez de sucre glace et servez avec le lait caillé.
    en: Stir in the butter, veil with icing sugar and serve with the soured milk.
