title: {fr: Kwadon garri, en: Kwadon garri}
aliases: [kwado, datu, kwadon garin kwaki]
summary:
  fr: Salade haoussa de gari humecté, de kuli-kuli pilé et de crudités, un repas sans feu pour midi ou le soir.
  en: A Hausa salad of dampened gari, pounded kuli-kuli and raw vegetables, a no-cook meal for noon or evening.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 20
frequency: regional
keeps: 0
art: {vessel: calabash, plating: crown, base: couscous tan, toppings: [leaves light_green, tomato, onion purple], finish: spice}
ingredients:
  - 280 g gari
  - 280 ml water
  - 140 g kuli_kuli
  - 0.5 scotch_bonnet optional
  - 3 tomato
  - 1 red_onion
  - 0.5 lettuce
  - 2 tbsp peanut_oil
  - salt
steps:
  - fr: Arrosez peu à peu le gari avec l’eau froide, étalez-le sur un plateau et laissez-le gonfler 10 min ; il doit rester en grains.
    en: Sprinkle the cold water over the gari little by little, spread it on a tray and let it swell for 10 min; it should stay in grains.
  - fr: Pendant ce temps, pilez le kuli-kuli en poudre avec le piment et du sel.
    en: Meanwhile, pound the kuli-kuli to a powder with the Scotch bonnet and salt.
  - fr: Lavez la laitue et taillez-la en lanières, puis coupez les tomates et l’oignon rouge en dés.
    en: Wash and shred the lettuce, then dice the tomatoes and red onion.
  - fr: Défaites les mottes de gari, incorporez la poudre et l’huile d’arachide, et ajoutez les légumes au dernier moment.
    en: Break up any clumps of gari, work in the powder and the peanut oil, and add the vegetables at the last moment.
