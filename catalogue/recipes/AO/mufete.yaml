title: {fr: Mufete, en: Mufete}
aliases: [mufete de cacusso]
summary:
  fr: Poisson grillé, sauce crue à l’oignon, haricots à l’huile de palme et tubercules, le festin du week-end sur l’Ilha de Luanda.
  en: Grilled fish, raw onion relish, palm oil beans and roots, the weekend spread on the Ilha de Luanda.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
festive: true
frequency: sometimes
keeps: 1
art: {vessel: plate, plating: beside, base: beans orange, toppings: [fish brown, plantain, cassava orange, onion]}
ingredients:
  - 1.4 kg tilapia | entiers, vidés | whole, gutted
  - 2 sweet_potato
  - 2 ripe_plantain
  - 1 tin tinned_white_beans
  - 2 tbsp palm_oil
  - 2 onion
  - 2 lemon
  - 2 bird_chilli optional
  - 2 tbsp olive_oil
  - 50 g gari | farinha musseque | farinha musseque
  - salt
steps:
  - fr: Hachez très fin les oignons et les piments, et faites-les macérer avec le jus des citrons, l’huile d’olive et du sel.
    en: Chop the onions and chillies very finely and steep them with the lemon juice, olive oil and salt.
  - fr: Faites bouillir les patates douces et les plantains, en tronçons et dans leur peau, 22 min.
    en: Boil the sweet potatoes and plantains, in chunks and in their skins, for 22 min.
  - fr: Entaillez et salez les tilapias, puis grillez-les 18 min sur la braise en les tournant une fois.
    en: Slash and salt the tilapia, then grill over coals for 18 min, turning once.
  - fr: Pendant ce temps, laissez frémir les haricots 12 min avec l’huile de palme et un peu d’eau.
    en: Meanwhile, simmer the beans for 12 min with the palm oil and a little water.
  - fr: Couvrez le poisson de sauce à l’oignon, entourez-le du reste et poudrez les haricots de gari.
    en: Cover the fish with the onion relish, surround it with the rest and dust the beans with the gari.
