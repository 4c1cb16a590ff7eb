title: {fr: Mbalagha, en: Mbalagha}
aliases: [mbalaga]
summary:
  fr: Plantains verts cuits dans le jus d’un bœuf à l’os, la spécialité de Karonga, tout au nord.
  en: Green plantains cooked in the broth of beef on the bone, the speciality of Karonga in the far north.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 120
frequency: regional
keeps: 3
art: {vessel: pot, plating: pool, sauce: chunky tan, toppings: [whole_plantain cream, chop]}
ingredients:
  - 700 g beef_on_bone | en morceaux | in pieces
  - 2 tbsp vegetable_oil
  - 1 l water
  - 5 green_plantain
  - 3 tomato | hachées | chopped
  - 1 onion | haché | chopped
  - salt
steps:
  - fr: Marquez le bœuf dans l’huile 8 min, mouillez de l’eau, salez et laissez cuire à couvert 1 h 10 à feu doux.
    en: Brown the beef in the oil for 8 min, add the water, season and cook, covered, for 1 h 10 over low heat.
  - fr: Pelez les plantains, cassez-les en deux et enfoncez-les entre les morceaux, avec les tomates et l’oignon.
    en: Peel the plantains, snap them in half and push them between the pieces, with the tomatoes and onion.
  - fr: Cuisez 30 min, jusqu’à ce qu’ils aient bu presque tout le jus sans perdre leur forme.
    en: Cook for 30 min, until they have absorbed nearly all the liquid without losing their shape.
