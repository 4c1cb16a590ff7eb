title: {fr: Tlitli, en: Tlitli}
aliases: [langues d’oiseau au poulet, تليتلي]
summary:
  fr: Langues d’oiseau passées à la vapeur puis nourries de bouillon, avec poulet, boulettes et œufs, pour les fêtes de Constantine.
  en: Orzo steamed, then fed with broth and topped with chicken, meatballs and eggs for feasts in Constantine.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 90
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 2
art: {vessel: clay, plating: crown, base: rice cream, toppings: [drumstick, egg, meatball, chickpeas]}
ingredients:
  - 500 g orzo
  - 900 g chicken | découpé | jointed
  - 250 g minced_beef
  - 2 onion | râpés | grated
  - 3 egg
  - 0.5 tin tinned_chickpeas | égouttés | drained
  - 2 tbsp smen
  - 1 tbsp vegetable_oil
  - 1 tsp cinnamon
  - 1 tsp black_pepper
  - 1.5 l water
  - 1.5 tsp salt | pour le bouillon | for the broth
  - 0.5 tsp salt | pour les boulettes | for the meatballs
steps:
  - fr: Étuvez le poulet 10 min dans le smen avec les oignons, la cannelle, la moitié du poivre et du sel. Ajoutez l’eau et cuisez 35 min.
    en: Stew the chicken in the smen for 10 min with the onions, cinnamon, half the pepper and salt. Add the water and cook for 35 min.
  - fr: Pendant ce temps, enrobez les langues d’oiseau d’huile et cuisez-les 30 min à la vapeur, en les aspergeant d’eau à mi-cuisson. Faites durcir les œufs à côté.
    en: Meanwhile, coat the orzo in the oil and steam it for 30 min, sprinkling with water halfway. Hard-boil the eggs alongside.
  - fr: Roulez le bœuf haché, salé et poivré, en petites boulettes. Pochez-les 15 min dans le bouillon avec les pois chiches ; le poulet doit être cuit jusqu’à l’os.
    en: Roll the minced beef, with salt and the remaining pepper, into small balls. Poach in the broth with the chickpeas for 15 min; the chicken must be cooked to the bone.
  - fr: Dans une sauteuse, couvrez les langues d’oiseau de bouillon à hauteur et laissez-les l’absorber 10 min à feu doux.
    en: In a wide pan, just cover the orzo with broth and let it absorb over low heat for 10 min.
  - fr: Dressez en dôme avec le poulet, les boulettes et les œufs en quartiers.
    en: Heap into a dome with the chicken, meatballs and quartered eggs.
