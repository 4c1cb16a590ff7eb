title: {fr: Dinich selata, en: Dinich selata}
aliases: [yedinich selata, salade de pommes de terre éthiopienne]
summary:
  fr: Pommes de terre froides au citron et au piment vert, la note fraîche d’un plateau de jeûne.
  en: Cold potatoes with lemon and green chilli, the cool note on a fasting platter.
type: starter
servings: 4
minutes: 55
frequency: sometimes
keeps: 1
art: {vessel: clay, plating: pool, base: salad cream, toppings: [potato, chilli green, onion], finish: herbs}
ingredients:
  - 600 g potato
  - 0.5 onion | haché fin | finely chopped
  - 1 lemon
  - 2 tbsp vegetable_oil
  - 1 green_chilli optional | haché | chopped
  - 2 tbsp parsley | ciselé | chopped
  - salt
steps:
  - fr: Pelez les pommes de terre, taillez-les en cubes et cuisez-les 12 min à l’eau salée, sans les laisser se défaire.
    en: Peel and cube the potatoes and cook in salted water for 12 min, without letting them break up.
  - fr: Pendant ce temps, faites macérer l’oignon dans le jus du citron.
    en: Meanwhile, steep the onion in the lemon juice.
  - fr: Versez sur les cubes égouttés encore chauds, avec l’huile, le piment vert et le persil. Réfrigérez 30 min.
    en: Pour over the drained cubes while hot, with the oil, green chilli and parsley. Refrigerate for 30 min.
