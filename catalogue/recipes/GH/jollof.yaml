title: {fr: Riz jollof ghanéen, en: Ghana jollof}
aliases: [jollof rice]
summary:
  fr: Riz parfumé cuit dans un ragoût de tomate au gingembre, avec son poulet, le centre de toutes les fêtes.
  en: Fragrant rice cooked in a gingery tomato stew, with its chicken, the centre of every party.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 90
festive: true
frequency: everyday
occasions: [christmas, eid_fitr, ceremony]
keeps: 1
freezes: true
goes_with: [gh-shito, gh-kelewele, ng-dodo, gh-sobolo]
art: {vessel: plate, plating: crown, base: rice rust, toppings: [drumstick, tomato, onion]}
ingredients:
  - 550 g basmati_rice | ou riz jasmin | or jasmine rice
  - 1.1 kg chicken_thigh
  - 3 onion
  - 6 tomato
  - 100 g tomato_paste
  - 40 g ginger
  - 5 clove garlic
  - 2 scotch_bonnet optional
  - 2 tsp curry_powder
  - 0.5 tsp aniseed
  - 6 tbsp vegetable_oil
  - 600 ml water
  - 2 bay_leaf
  - salt
steps:
  - fr: Mixez un tiers des oignons avec le gingembre, l’ail et l’anis. Cuisez le poulet 20 min à couvert dans ce mélange, avec l’eau et du sel.
    en: Blend a third of the onions with the ginger, garlic and aniseed. Cook the chicken in this, covered, for 20 min with the water and salt.
  - fr: Faites frire les autres oignons, émincés, et le concentré de tomate 7 min dans l’huile. Ajoutez le curry, le laurier et les tomates mixées avec les piments ; laissez réduire 15 min.
    en: Fry the other onions, sliced, and the tomato purée in the oil for 7 min. Add the curry powder, bay leaves and the tomatoes blended with the Scotch bonnets; reduce for 15 min.
  - fr: Enrobez le riz rincé de ce ragoût et mouillez de bouillon de poulet, juste à niveau.
    en: Coat the rinsed rice in this stew and add chicken broth just to its level.
  - fr: Couvrez d’aluminium et du couvercle et cuisez 30 min à feu très doux, en retournant le riz à mi-cuisson.
    en: Cover with foil and the lid and cook on very low heat for 30 min, turning the rice over halfway.
  - fr: Pendant ce temps, rôtissez le poulet 20 min au four préchauffé à 220 °C, jusqu’à ce qu’il soit brun et son jus clair. Posez-le sur le jollof.
    en: Meanwhile, roast the chicken in a preheated oven at 220 °C for 20 min, until brown with clear juices. Set it on the jollof.
