title: {fr: Pilaou comorien, en: Comorian pilaou}
aliases: [pilao, pilau comorien]
summary:
  fr: Riz au bœuf, au girofle et à la cardamome, cuit par marmites entières pour les grands mariages.
  en: Rice with beef, cloves and cardamom, cooked by the cauldron for grand weddings.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 115
festive: true
frequency: everyday
occasions: [ceremony, eid_fitr, eid_adha]
keeps: 1
freezes: true
goes_with: [km-poutou]
art: {vessel: enamel, plating: crown, base: rice gold, toppings: [meat, cinnamon, tomato]}
ingredients:
  - 800 g beef | en cubes | cubed
  - 540 g basmati_rice
  - 3 onion | émincés | sliced
  - 2 tomato | concassées | chopped
  - 5 clove garlic
  - 25 g ginger
  - 6 cardamom | gousses | pods
  - 5 cloves
  - 1 cinnamon_stick
  - 1 tsp turmeric
  - 2 pinch nutmeg
  - 3 tbsp ghee
  - 1.5 l water
  - salt
steps:
  - fr: Faites bouillir le bœuf 1 h à couvert dans l’eau salée. Gardez le bouillon.
    en: Boil the beef, covered, in the salted water for 1 h. Keep the broth.
  - fr: Pendant ce temps, pilez l’ail et le gingembre avec les graines de cardamome, les clous de girofle, la muscade et le curcuma.
    en: Meanwhile, pound the garlic and ginger with the cardamom seeds, cloves, nutmeg and turmeric.
  - fr: Brunissez les oignons 10 min dans le ghee. Ajoutez la viande, la pâte d’épices, la cannelle et les tomates, et faites revenir 6 min.
    en: Brown the onions in the ghee for 10 min. Add the meat, spice paste, cinnamon and tomatoes, and fry for 6 min.
  - fr: Versez le riz lavé et une fois et demie son volume de bouillon. Quand la surface est sèche, fermez hermétiquement et laissez 18 min à feu minimal.
    en: Add the washed rice and one and a half times its volume of broth. When the surface is dry, seal tightly and leave on the lowest heat for 18 min.
