title: {fr: Pain omelette des bars-cafés, en: Bar-café omelette roll}
summary:
  fr: Une omelette aux feuilles d’oignon dans du pain, mangée le matin ou tard le soir.
  en: A spring onion omelette in bread, eaten in the morning or late in the evening.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
goes_with: [sn-kinkeliba]
same_as: ci-pain-omelette
art: {vessel: plate, plating: pile, toppings: [sandwich, egg]}
ingredients:
  - 6 egg
  - 3 spring_onion | ciselés | snipped
  - 1 bird_chilli optional | haché | chopped
  - 0.5 tsp salt
  - 1.5 tbsp vegetable_oil
  - 1.5 baguette | ou tapalapa | or tapalapa
  - 1 tbsp mayonnaise optional
steps:
  - fr: Faites grésiller les oignons verts et le piment 1 min dans l’huile, dans une large poêle.
    en: Sizzle the spring onions and chilli in the oil in a wide pan for 1 min.
  - fr: Ajoutez les œufs fouettés avec le sel. Ramenez les bords vers le centre pendant 3 min, retournez par quartiers et laissez prendre encore 1 min.
    en: Add the eggs, whisked with the salt. Draw the edges to the centre for 3 min, turn over in quarters and let set for 1 min more.
  - fr: Glissez chaque quartier dans un morceau de baguette frotté de mayonnaise.
    en: Slip each quarter into a piece of baguette smeared with mayonnaise.
