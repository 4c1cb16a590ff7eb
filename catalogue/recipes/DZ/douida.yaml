title: {fr: Douida, en: Douida}
aliases: [dwida, douaïda, دويدة]
summary:
  fr: Vermicelles cuits à la vapeur et gonflés d’un bouillon de poulet à la cannelle, un plat de fête de l’Est, de Jijel à Annaba.
  en: Steamed vermicelli swollen with cinnamon chicken broth, a celebration dish of the east, from Jijel to Annaba.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: regional
occasions: [ceremony]
keeps: 2
art: {vessel: clay, plating: crown, base: noodles yellow, toppings: [drumstick, egg, chickpeas]}
ingredients:
  - 350 g vermicelli | moyens, plutôt que des cheveux d’ange | medium, rather than angel hair
  - 800 g chicken | en morceaux | in pieces
  - 1 onion | mixé | blended
  - 0.5 tin tinned_chickpeas | égouttés | drained
  - 2 egg
  - 25 g butter
  - 1 tbsp vegetable_oil
  - 1 pinch saffron
  - 1 cinnamon_stick
  - 1 l water
  - salt
steps:
  - fr: Mettez le poulet à revenir 8 min dans le beurre avec l’oignon. Ajoutez safran, cannelle, sel, eau et pois chiches, et cuisez 40 min, jusqu’à obtenir un jus clair.
    en: Set the chicken to fry in the butter with the onion for 8 min. Add the saffron, cinnamon, salt, water and chickpeas, and cook for 40 min, until the juices run clear.
  - fr: Pendant ce temps, frottez les vermicelles d’huile et laissez-les 25 min à la vapeur, en les trempant brièvement dans l’eau froide à mi-cuisson. Cuisez les œufs durs.
    en: Meanwhile, rub the vermicelli with the oil and steam for 25 min, dipping it briefly in cold water halfway. Hard-boil the eggs.
  - fr: Arrosez les vermicelles des deux tiers du bouillon et laissez cuire à couvert 8 min sur feu très doux.
    en: Pour two thirds of the broth over the vermicelli and cook, covered, for 8 min on very low heat.
  - fr: Aérez à la fourchette, garnissez du poulet et des œufs, et passez le reste de sauce à part.
    en: Fork it up, top with the chicken and eggs, and hand round the remaining sauce.
