title: {fr: Bhajias de pommes de terre, en: Potato bhajias}
aliases: [maru bhajia, bhajia]
summary:
  fr: Fines rondelles en croûte de pois chiche et de coriandre, le goûter indien de Nairobi.
  en: Thin slices in a chickpea and coriander crust, Nairobi’s Indian teatime snack.
type: snack
servings: 4
minutes: 50
frequency: sometimes
occasions: [iftar]
keeps: 0
goes_with: [ke-chai]
art: {vessel: plate, plating: pile, sauce: chunky red, toppings: [chips gold], finish: herbs}
ingredients:
  - 600 g potato
  - 3 clove garlic | pilé | crushed
  - 2 green_chilli optional | hachés | chopped
  - 1 bunch fresh_coriander | hachée | chopped
  - 0.5 tsp turmeric
  - 120 g chickpea_flour
  - 600 ml vegetable_oil for_frying
  - 2 tomato
  - 0.5 cucumber
  - 1 tsp salt
steps:
  - fr: Tranchez les pommes de terre à 3 mm. Mêlez-les à l’ail, aux piments verts, à la coriandre, au curcuma et au sel, et laissez suer 10 min.
    en: Slice the potatoes 3 mm thick. Mix with the garlic, green chillies, coriander, turmeric and salt, and let them weep for 10 min.
  - fr: "Poudrez de la farine de pois chiche : leur jus suffit à la faire coller."
    en: Dredge with the chickpea flour; their juice is enough to make it cling.
  - fr: Glissez les rondelles une à une dans l’huile à 170 °C et laissez-les croustiller 5 min par fournée. Égouttez bien.
    en: Slip the slices one by one into the oil at 170 °C and let them crisp for 5 min per batch. Drain well.
  - fr: Râpez les tomates et le concombre, salez et servez en sauce.
    en: Grate the tomatoes and cucumber, season and serve as a dip.
