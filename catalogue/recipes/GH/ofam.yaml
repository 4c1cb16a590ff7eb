title: {fr: Ofam, en: Ofam}
aliases: [bodongo, plantain cake]
summary:
  fr: Gâteau pimenté de plantains trop mûrs à l’huile rouge, tranché pour le goûter.
  en: A peppery cake of overripe plantains and red oil, sliced for the afternoon.
type: snack
servings: 8
minutes: 80
frequency: sometimes
keeps: 3
freezes: true
art: {vessel: board, plating: pool, base: cake rust, toppings: [peanut]}
ingredients:
  - 5 ripe_plantain | à peau noire | black-skinned
  - 130 g wheat_flour
  - 1 onion
  - 30 g ginger
  - 1 tsp chilli_powder optional
  - 5 tbsp palm_oil
  - 1 tsp salt
  - 80 g roasted_peanuts optional
steps:
  - fr: Mixez la chair des plantains avec l’oignon, le gingembre, le piment et le sel.
    en: Blend the plantain flesh with the onion, ginger, chilli powder and salt.
  - fr: Ajoutez la farine et l’huile de palme, dont vous gardez de quoi graisser un moule.
    en: Add the flour and the palm oil, keeping enough to grease a tin.
  - fr: Cuisez 50 min au four préchauffé à 180 °C, jusqu’à ce que les bords se décollent ; le centre reste fondant.
    en: Bake in a preheated oven at 180 °C for 50 min, until the sides pull away; the centre stays fudgy.
  - fr: Attendez 15 min pour trancher et servez avec les arachides.
    en: Wait 15 min before slicing and serve with the peanuts.
