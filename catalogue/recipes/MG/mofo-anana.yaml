title: {fr: Mofo anana, en: Mofo anana}
aliases: [mofo sakay, beignets de brèdes]
summary:
  fr: Beignets de cresson et de tomate, plus ou moins pimentés, vendus dans la rue à l’heure du goûter.
  en: Watercress and tomato fritters, mild or hot, for an afternoon bite in the street.
type: snack
servings: 6
minutes: 40
frequency: sometimes
keeps: 0
art: {vessel: basket, plating: pile, toppings: [fritter khaki, leaves, chilli]}
ingredients:
  - 240 g wheat_flour
  - 2 tsp baking_powder
  - 230 ml water
  - 150 g watercress
  - 1 tomato
  - 3 spring_onion
  - 2 bird_chilli optional
  - 600 ml vegetable_oil for_frying
  - 0.75 tsp salt
steps:
  - fr: Hachez le cresson bien essoré, la tomate épépinée, les oignons verts et les piments.
    en: Chop the well-dried watercress, seeded tomato, spring onions and chillies.
  - fr: Faites une pâte épaisse avec la farine, la levure chimique, l’eau et le sel, et incorporez-y ce hachis.
    en: Make a thick batter from the flour, baking powder, water and salt, and stir in the chopped vegetables.
  - fr: Faites frire par cuillerées 6 min par fournée dans l’huile à 170 °C, jusqu’à ce que les feuilles qui dépassent soient cassantes. Égouttez bien.
    en: Fry by the spoonful in the oil at 170 °C for 6 min per batch, until the leaves that stick out are brittle. Drain well.
