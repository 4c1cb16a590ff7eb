title: {fr: Mosa de plantain, en: Plantain mosa}
summary:
  fr: Bouchées levées de plantain très mûr, glissées dans les barquettes d’amuse-gueules des fêtes.
  en: Yeasted puffs of overripe plantain, tucked into party packs of small chops.
type: snack
servings: 6
minutes: 75
frequency: sometimes
occasions: [ceremony]
keeps: 0
art: {vessel: plate, plating: pile, toppings: [fritter brown, plantain]}
ingredients:
  - 2 ripe_plantain | presque noires, pelées | almost black, peeled
  - 130 g wheat_flour
  - 1 tsp dried_yeast
  - 1 egg
  - 0.5 tsp chilli_powder optional
  - 70 ml water
  - 600 ml vegetable_oil for_frying
  - 0.25 tsp salt
steps:
  - fr: Réduisez les plantains en purée lisse avec l’œuf et l’eau tiédie.
    en: Mash the plantains smooth with the egg and the warmed water.
  - fr: Incorporez la farine, la levure, le piment et un peu de sel, puis laissez buller 45 min.
    en: Fold in the flour, yeast, chilli powder and a little salt, then leave to bubble for 45 min.
  - fr: Faites tomber de toutes petites boules dans l’huile à 165 °C.
    en: Drop very small balls into the oil at 165 °C.
  - fr: Tournez-les 4 min par fournée en les surveillant, car le fruit les fait brunir vite, et servez chaud.
    en: Turn them for 4 min per batch, watching closely as the fruit browns them fast, and serve hot.
