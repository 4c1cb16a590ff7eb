title: {fr: Shô froufrou, en: Sho froufrou}
aliases: [beignets de haricot, sho furufuru]
summary:
  fr: Beignets salés de farine de niébé, roulés dans le sel pimenté, pour la pause du matin.
  en: Savoury bean-flour fritters rolled in chilli salt, for the morning break.
type: snack
meals: [breakfast]
servings: 4
minutes: 45
frequency: everyday
occasions: [iftar]
keeps: 0
goes_with: [sn-kinkeliba]
same_as: bf-samsa
art: {vessel: calabash, plating: pile, toppings: [fritter caramel], finish: spice}
ingredients:
  - 220 g cowpea_flour
  - 260 ml water
  - 3 shallot | râpées | grated
  - 500 ml vegetable_oil for_frying
  - 0.5 tsp chilli_powder optional
  - 0.5 tsp salt
steps:
  - fr: Mouillez la farine de niébé avec l’eau et laissez-la gonfler 15 min.
    en: Wet the cowpea flour with the water and let it swell for 15 min.
  - fr: "Ajoutez les échalotes et battez 5 min : une goutte de pâte doit flotter dans un verre d’eau."
    en: Add the shallots and beat for 5 min; a drop of batter should float in a glass of water.
  - fr: Faites tomber de petites boules dans l’huile à 170 °C et dorez-les 5 min par fournée, en les retournant. Égouttez bien.
    en: Drop small blobs into the oil at 170 °C and brown them for 5 min per batch, turning. Drain well.
  - fr: Secouez-les chaudes avec le piment et du sel.
    en: Shake them with the chilli and some salt while hot.
