title: {fr: "Pain, huile d’olive et thé", en: "Bread, olive oil and tea"}
aliases: [khobz ou zit, khobz ou atay, خبز وزيت وأتاي]
summary:
  fr: Du pain chaud trempé dans l’huile d’olive et un verre de thé à la menthe, le petit-déjeuner des jours ordinaires.
  en: Warm bread dipped in olive oil and a glass of mint tea, the breakfast of ordinary days.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 12
frequency: everyday
occasions: [suhoor]
keeps: 0
art: {vessel: clay, plating: beside, base: loaf, sauce: clear gold, toppings: [olive black, mint]}
ingredients:
  - 320 g round_bread
  - 4 tbsp olive_oil
  - 60 g black_olives optional
  - 1 tbsp green_tea
  - 0.5 bunch mint
  - 40 g sugar
  - 800 ml water | bouillante | boiling
steps:
  - fr: Rincez le thé d’un fond d’eau dans une théière en métal. Ajoutez le reste de l’eau et le sucre, et donnez 3 min de feu doux.
    en: Rinse the tea with a splash of the water in a metal teapot. Add the rest of the water and the sugar, and cook it for 3 min on a low flame.
  - fr: Éteignez, plongez-y la menthe lavée et laissez infuser 4 min.
    en: Turn off the heat, push in the washed mint and let it brew for 4 min.
  - fr: Pendant ce temps, réchauffez le pain à la poêle et versez l’huile dans une soucoupe, les olives à côté.
    en: Meanwhile, reheat the bread in a frying pan and pour the oil into a saucer, with the olives beside it.
  - fr: Remplissez les verres ; chacun trempe son pain dans l’huile entre deux gorgées.
    en: Fill the glasses; everyone dips their bread in the oil between sips.
