title: {fr: Khfaf, en: Khfaf}
aliases: [lesfendj, ftayer, beignets algériens, خفاف, سفنج]
summary:
  fr: Grands beignets plats de semoule, fins au centre et gonflés au bord, offerts le matin des heureux événements.
  en: Wide semolina doughnuts, thin in the middle and puffed at the rim, shared on the morning of happy events.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 130
frequency: sometimes
occasions: [ceremony]
keeps: 0
goes_with: [ma-the-menthe]
art: {vessel: basket, plating: pile, toppings: [round_pancake gold], finish: sugar}
ingredients:
  - 300 g fine_semolina
  - 100 g wheat_flour
  - 1 sachet dried_yeast
  - 320 ml water | tiède | warm
  - 1 tsp salt
  - 600 ml vegetable_oil for_frying
  - 3 tbsp sugar
steps:
  - fr: Travaillez semoule, farine, levure et sel 15 min en faisant boire l’eau peu à peu, jusqu’à obtenir une pâte presque coulante et élastique.
    en: Work the semolina, flour, yeast and salt for 15 min, feeding in the water gradually, into an elastic, almost runny dough.
  - fr: Laissez lever 1 h, puis détachez des boules avec les mains huilées et laissez-les encore 20 min sur un plateau.
    en: Let it rise for 1 h, then pinch off balls with oiled hands and leave on a tray for another 20 min.
  - fr: Étirez chacune en disque de 15 cm et posez-la dans l’huile à 180 °C. Faites frire 1 min par face et par fournée, en arrosant le dessus.
    en: Pull each into a 15 cm disc and lay it in the oil at 180 °C. Fry for 1 min a side per batch, basting the top.
  - fr: Égouttez debout dès que les deux faces sont blondes et saupoudrez de sucre.
    en: Drain upright as soon as both sides are golden and dredge with the sugar.
