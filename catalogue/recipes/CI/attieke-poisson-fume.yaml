title: {fr: Attiéké poisson fumé, en: Attiéké with smoked fish salad}
aliases: [APF]
summary:
  fr: L’« APF » des midis abidjanais, du poisson fumé effeuillé dans des crudités citronnées.
  en: The “APF” of Abidjan lunch breaks, smoked fish flaked into a lemony chopped salad.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 20
frequency: everyday
keeps: 0
art: {vessel: plate, plating: beside, base: couscous cream, toppings: [smoked_fish, cucumber, tomato, onion purple]}
ingredients:
  - 350 g smoked_fish | thon ou maquereau | tuna or mackerel
  - 550 g attieke
  - 3 tomato
  - 1 red_onion
  - 1 cucumber
  - 2 green_chilli optional
  - 1 lemon
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Levez la chair du poisson fumé en gros éclats et poêlez-la 5 min dans la moitié de l’huile.
    en: Lift the smoked fish off its bones in big flakes and pan-fry in half the oil for 5 min.
  - fr: Taillez tomates, oignon rouge, concombre et piments en petits cubes. Assaisonnez avec le jus de citron, le reste d’huile et peu de sel.
    en: Cut the tomatoes, red onion, cucumber and chillies into small cubes. Dress with the lemon juice, remaining oil and a little salt.
  - fr: Aspergez l’attiéké d’eau et chauffez-le 4 min dans la poêle couverte, à feu doux.
    en: Sprinkle the attiéké with water and heat it in the covered pan for 4 min on low.
  - fr: Mêlez le poisson tiède aux crudités et servez à côté de l’attiéké.
    en: Fold the warm fish through the salad and serve next to the attiéké.
