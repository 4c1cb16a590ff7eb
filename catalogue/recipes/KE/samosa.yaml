title: {fr: Samosas au bœuf, en: Beef samosas}
aliases: [sambusa za nyama]
summary:
  fr: Triangles de viande hachée à l’oignon vert, pris avec le thé de dix heures et un filet de citron.
  en: Triangles of mince and spring onion, taken with ten o’clock tea and a squeeze of lemon.
type: snack
meals: [breakfast]
servings: 6
minutes: 95
frequency: sometimes
occasions: [iftar, eid_fitr, ceremony]
keeps: 1
freezes: true
goes_with: [ke-chai]
art: {vessel: board, plating: pile, toppings: [triangle, lime yellow]}
ingredients:
  - 400 g minced_beef
  - 3 clove garlic | pilé | crushed
  - 15 g ginger | râpé | grated
  - 2 tsp garam_masala
  - 0.5 bunch fresh_coriander | hachée | chopped
  - 1 bunch spring_onion | émincés | sliced
  - 2 green_chilli optional | hachés | chopped
  - 260 g wheat_flour
  - 150 ml water
  - 600 ml vegetable_oil for_frying
  - 1 lemon
  - salt
steps:
  - fr: Cuisez le bœuf haché à sec 12 min avec l’ail, le gingembre, le garam masala et du sel. Hors du feu, ajoutez les oignons verts, les piments verts et la coriandre, et laissez refroidir.
    en: Cook the minced beef in a dry pan for 12 min with the garlic, ginger, garam masala and salt. Off the heat, add the spring onions, green chillies and coriander, and leave to cool.
  - fr: Gardez une cuillerée de farine pour la colle et pétrissez le reste avec l’eau. Empilez de petits disques huilés et étalez-les ensemble, très fin.
    en: Keep a spoonful of flour for glue and knead the rest with the water. Stack small oiled discs and roll them out together, very thin.
  - fr: Chauffez la pile 1 min par face à la poêle, coupez-la en quartiers et séparez les feuilles.
    en: Heat the stack in a pan for 1 min a side, cut into quarters and peel the leaves apart.
  - fr: Formez des poches, remplissez-les et fermez-les avec la farine délayée.
    en: Fold into pockets, fill and close with the flour mixed to a paste.
  - fr: Faites frire 5 min par fournée dans l’huile à 165 °C et servez avec le citron en quartiers.
    en: Fry in the oil at 165 °C for 5 min per batch and serve with wedges of the lemon.
