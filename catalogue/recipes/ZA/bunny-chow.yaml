title: {fr: Bunny chow, en: Bunny chow}
aliases: [quarter mutton, bunny]
summary:
  fr: Curry de mouton ardent dans un quart de pain évidé, le déjeuner que Durban mange avec les doigts.
  en: Fiery mutton curry in a hollowed quarter loaf, the lunch that Durban eats with its fingers.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
frequency: sometimes
keeps: 3
art: {vessel: board, plating: crown, base: loaf, toppings: [meat rust, potato, carrot]}
ingredients:
  - 550 g boneless_lamb | en cubes | cubed
  - 560 g sliced_bread | pain entier, non tranché | a whole, uncut loaf
  - 2 potato
  - 1 onion
  - 2 tomato
  - 20 g ginger
  - 3 clove garlic
  - 2 tbsp curry_powder | fort | hot
  - 1 tsp fennel_seeds
  - 2 sprig curry_leaves
  - 2 tbsp vegetable_oil
  - 1 carrot
  - salt
steps:
  - fr: Faites blondir l’oignon haché 6 min dans l’huile avec les graines de fenouil et les feuilles de curry. Ajoutez l’ail et le gingembre pilés et le curry en poudre.
    en: Fry the chopped onion in the oil for 6 min with the fennel seeds and curry leaves. Add the pounded garlic and ginger and the curry powder.
  - fr: Enrobez-en le mouton, salez, ajoutez les tomates râpées et un fond d’eau et laissez cuire à couvert 50 min à feu doux.
    en: Coat the lamb in it, season, add the grated tomatoes and a splash of water and cook, covered, for 50 min over low heat.
  - fr: Ajoutez les pommes de terre en quartiers, mouillez à hauteur et cuisez 30 min, jusqu’à ce qu’elles fondent sur les bords.
    en: Add the quartered potatoes and water to cover and cook for 30 min, until they melt at the edges.
  - fr: Coupez le pain en gros blocs et creusez-les. Remplissez-les de curry, coiffez de la mie retirée et servez avec la carotte râpée.
    en: Cut the bread into big blocks and hollow them out. Fill with curry, cap with the scooped-out crumb and serve with the grated carrot.
