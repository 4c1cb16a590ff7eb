title: {fr: Ukpo ogede, en: Ukpo ogede}
aliases: [plantain moi moi, ukwaka]
summary:
  fr: Flan sucré-salé qui sauve les plantains trop mûrs, mangé tiède au petit-déjeuner.
  en: A sweet-savoury pudding that rescues overripe plantains, eaten warm at breakfast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 55
frequency: regional
keeps: 2
freezes: true
art: {vessel: plate, plating: pile, toppings: [bun caramel, plantain]}
ingredients:
  - 3 ripe_plantain | à peau noire | black-skinned
  - 90 g plantain_flour
  - 0.5 onion
  - 0.5 scotch_bonnet optional
  - 1 tbsp ground_crayfish
  - 2 tbsp palm_oil
  - 180 ml water
  - 0.5 tsp salt
steps:
  - fr: Passez au mixeur la chair des plantains, l’oignon, le piment, la poudre de crevettes et l’eau.
    en: Whizz the plantain flesh, onion, Scotch bonnet, ground crayfish and water in a blender.
  - fr: Épaississez avec la farine de plantain, puis ajoutez l’huile de palme et salez ; la pâte doit tomber en ruban.
    en: Thicken with the plantain flour, then add the palm oil and season; the batter should fall in a ribbon.
  - fr: Répartissez dans de petits bols, couvrez-les et posez-les dans une marmite avec un fond d’eau.
    en: Divide among small bowls, cover them and stand them in a pot with a little water.
  - fr: Laissez frémir 35 min sous le couvercle, jusqu’à ce que le centre soit pris, et démoulez tiède.
    en: Simmer under the lid for 35 min, until the centres are set, and turn out warm.
