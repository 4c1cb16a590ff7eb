title: {fr: Mahamri, en: Mahamri}
aliases: [mahambri, hamri]
summary:
  fr: Beignets creux au coco et à la cardamome, le petit-déjeuner de Mombasa et de Lamu.
  en: Hollow coconut and cardamom doughnuts, the breakfast of Mombasa and Lamu.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 130
frequency: regional
occasions: [iftar, eid_fitr]
keeps: 2
freezes: true
goes_with: [ke-chai]
art: {vessel: basket, plating: pile, toppings: [triangle caramel]}
ingredients:
  - 380 g wheat_flour
  - 70 g sugar
  - 1.5 tsp dried_yeast
  - 1 tsp cardamom | pilée | crushed
  - 240 ml coconut_milk | tiède | lukewarm
  - 700 ml vegetable_oil for_frying
steps:
  - fr: Pétrissez la farine, le sucre, la levure, la cardamome et le lait de coco 15 min, jusqu’à obtenir une pâte satinée.
    en: Knead the flour, sugar, yeast, cardamom and coconut milk for 15 min, to a satiny dough.
  - fr: Divisez en boules grosses comme le poing et laissez lever 1 h 10 au chaud.
    en: Divide into fist-sized balls and leave somewhere warm to rise for 1 h 10.
  - fr: Étalez en disques de 5 mm, coupez-les en quartiers et attendez encore 15 min.
    en: Roll into 5 mm discs, cut into quarters and wait another 15 min.
  - fr: Plongez dans l’huile à 185 °C en arrosant le dessus pour qu’ils se gonflent en coussin. Comptez 1 min par face et par fournée.
    en: Lower into the oil at 185 °C, splashing the tops so they puff into pillows. Allow 1 min a side per batch.
