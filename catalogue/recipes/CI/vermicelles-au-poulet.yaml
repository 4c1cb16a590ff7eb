title: {fr: Vermicelles au poulet, en: Toasted vermicelli with chicken}
summary:
  fr: Cheveux d’ange dorés puis gonflés dans le jus du poulet, un plat de baptême et de fin de ramadan.
  en: Fine noodles toasted then simmered in chicken juices, a dish for naming days and the end of Ramadan.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
festive: true
frequency: sometimes
occasions: [eid_fitr, ceremony]
keeps: 2
goes_with: [ci-bissap, ci-gnamakoudji]
art: {vessel: enamel, plating: crown, base: noodles gold, toppings: [drumstick, carrot, peas, olive]}
ingredients:
  - 800 g chicken_thigh
  - 320 g vermicelli
  - 3 onion | émincés | sliced
  - 2 carrot | en dés | diced
  - 100 g peas
  - 40 g green_olives optional
  - 3 clove garlic | écrasées | crushed
  - 1 tbsp mustard
  - 3 tbsp vegetable_oil
  - 700 ml water
  - salt
steps:
  - fr: Remuez les vermicelles 4 min dans la moitié de l’huile, jusqu’à ce qu’ils soient blonds. Réservez-les dans une casserole.
    en: Stir the vermicelli in half the oil for 4 min, until golden. Set aside in a saucepan.
  - fr: Dorez le poulet 10 min dans le reste d’huile, puis encore 6 min avec les oignons, l’ail, la moutarde et du sel.
    en: Brown the chicken in the remaining oil for 10 min, then add the onions, garlic, mustard and salt for 6 min.
  - fr: Ajoutez l’eau, les carottes et les petits pois. Couvrez et laissez cuire 25 min, jusqu’à ce que le jus du poulet soit clair.
    en: Add the water, carrots and peas. Cook, covered, for 25 min, until the chicken juices run clear.
  - fr: Mouillez les vermicelles de bouillon à hauteur et laissez-les gonfler 8 min à couvert sur feu très doux.
    en: Ladle in broth to come level with the vermicelli and let them swell, covered, for 8 min on very low heat.
  - fr: Démêlez-les à la fourchette et couronnez de poulet, de légumes et d’olives.
    en: Loosen with a fork and crown with the chicken, vegetables and olives.
