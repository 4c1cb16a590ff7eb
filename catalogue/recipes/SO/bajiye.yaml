title: {fr: Bajiye, en: Bajiye}
aliases: [bajiya]
summary:
  fr: Beignets de niébé au piment vert et à la coriandre, vendus l’après-midi au coin des rues.
  en: Black-eyed bean fritters with green chilli and coriander, sold on street corners in the afternoon.
type: snack
servings: 6
minutes: 45
frequency: sometimes
occasions: [iftar]
keeps: 0
goes_with: [so-basbaas, so-shaah]
advance:
  hours: 8
  fr: Laissez tremper le niébé, puis frottez-le pour enlever le plus gros des peaux.
  en: Soak the black-eyed beans, then rub off most of the skins.
art: {vessel: basket, plating: pile, toppings: [patty caramel, chilli green]}
ingredients:
  - 260 g black_eyed_peas
  - 1 onion
  - 3 clove garlic
  - 2 green_chilli optional
  - 0.5 bunch fresh_coriander
  - 0.5 tsp turmeric
  - 500 ml vegetable_oil for_frying
  - 1 tsp salt
steps:
  - fr: Broyez le niébé égoutté avec l’ail et les piments, sans eau, en gardant du grain.
    en: Grind the drained beans with the garlic and chillies, without water, keeping some texture.
  - fr: Ajoutez l’oignon et la coriandre hachés, le curcuma et le sel, et façonnez des palets de 4 cm.
    en: Add the chopped onion and coriander, the turmeric and salt, and shape 4 cm patties.
  - fr: Laissez-les frire 6 min par fournée dans l’huile à 170 °C, jusqu’à ce qu’ils soient roux et secs au centre.
    en: Let them fry in the oil at 170 °C for 6 min per batch, until russet and dry in the centre.
