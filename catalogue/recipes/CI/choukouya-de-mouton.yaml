title: {fr: Choukouya de mouton, en: Mutton choukouya}
aliases: [choukouya, soukouya]
summary:
  fr: Mouton grillé, découpé puis étuvé dans du papier avec oignons et kankankan, acheté le soir au grilleur.
  en: Mutton grilled, chopped, then steamed in paper with onions and kankankan spice, bought from the grill at night.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
festive: true
frequency: sometimes
occasions: [eid_adha]
keeps: 2
goes_with: [ci-alloco, ci-puree-de-piment]
art: {vessel: board, plating: beside, base: couscous cream, toppings: [chop brown, onion, tomato], finish: spice}
ingredients:
  - 900 g lamb | en larges tranches | in broad slices
  - 3 clove garlic
  - 20 g ginger
  - 1 tbsp vegetable_oil
  - 3 onion
  - 2 tomato
  - 2 tbsp suya_spice optional | kankankan | kankankan
  - 600 g attieke
  - salt
steps:
  - fr: Massez le mouton avec l’ail et le gingembre pilés, l’huile et du sel.
    en: Massage the lamb with the pounded garlic and ginger, the oil and some salt.
  - fr: Grillez-le 35 min sur des braises douces, en le retournant, jusqu’à ce que le gras soit doré.
    en: Grill it over gentle coals for 35 min, turning, until the fat is golden.
  - fr: Débitez-le en bouchées et mélangez avec les oignons et les tomates émincés et la moitié du kankankan.
    en: Chop it into mouthfuls and mix with the sliced onions and tomatoes and half the suya spice.
  - fr: Enfermez dans du papier cuisson doublé d’aluminium et laissez fondre 35 min au bord du gril.
    en: Wrap in baking paper and then foil, and leave to soften for 35 min at the edge of the grill.
  - fr: Ouvrez le paquet à table, avec l’attiéké réchauffé 5 min à la vapeur et le reste des épices pour y tremper la viande.
    en: Open the parcel at the table, with the attiéké, steamed for 5 min, and the remaining spice for dipping.
