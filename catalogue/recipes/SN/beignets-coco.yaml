title: {fr: Beignets coco, en: Coconut drop doughnuts}
aliases: [beñe koko]
summary:
  fr: Beignets denses à la noix de coco et à la muscade, offerts en sachets aux invités des cérémonies.
  en: Dense coconut and nutmeg doughnuts, given in little bags to guests at ceremonies.
type: snack
servings: 8
minutes: 65
frequency: sometimes
occasions: [ceremony, iftar]
keeps: 3
art: {vessel: enamel, plating: pile, toppings: [fritter gold, coconut]}
ingredients:
  - 2 egg
  - 120 g sugar
  - 50 g butter | fondu | melted
  - 120 ml evaporated_milk
  - 80 g desiccated_coconut
  - 400 g wheat_flour
  - 1 sachet baking_powder
  - 2 pinch nutmeg
  - 750 ml vegetable_oil for_frying
steps:
  - fr: Fouettez les œufs et le sucre, puis ajoutez le beurre, le lait concentré non sucré, la noix de coco râpée et la muscade.
    en: Whisk the eggs and sugar, then add the butter, evaporated milk, desiccated coconut and nutmeg.
  - fr: Incorporez la farine et la levure chimique sans pétrir. Couvrez et patientez 20 min.
    en: Work in the flour and baking powder without kneading. Cover and wait 20 min.
  - fr: Roulez la pâte en boudins, coupez des tronçons larges d’un pouce et arrondissez-les.
    en: Roll the dough into ropes, cut thumb-wide pieces and round them off.
  - fr: Plongez-les dans l’huile à 160 °C, 6 min par fournée ; plus chaude, elle laisserait le cœur cru. Égouttez quand ils sont blond foncé.
    en: Lower them into the oil at 160 °C for 6 min per batch; any hotter and the middle stays raw. Drain when deep gold.
