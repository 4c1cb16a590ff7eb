title: {fr: Umfino, en: Umfino}
aliases: [imifino, isigwamba]
summary:
  fr: Blettes, chou et maïs cuits dans une seule marmite, le repas de midi des femmes du Cap-Oriental.
  en: Chard, cabbage and maize meal cooked in one pot, the midday meal of Eastern Cape women.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
art: {vessel: enamel, plating: pool, base: mash light_green, toppings: [leaves, butter]}
ingredients:
  - 500 g chard
  - 300 g cabbage
  - 1 bunch spring_onion
  - 300 g maize_flour
  - 40 g butter
  - 800 ml water
  - salt
steps:
  - fr: Hachez finement les blettes, le chou et les oignons verts et faites-les bouillir 6 min dans l’eau salée.
    en: Finely chop the chard, cabbage and spring onions and boil them in the salted water for 6 min.
  - fr: Versez la farine de maïs en tas sur les légumes, couvrez et attendez 5 min sans remuer.
    en: Pour the maize flour in a heap on the vegetables, cover and wait 5 min without stirring.
  - fr: Mélangez à fond et laissez 20 min à feu doux, jusqu’à obtenir une pâte épaisse, plus verte que blanche.
    en: Mix thoroughly and leave over low heat for 20 min, to a thick mash that is more green than white.
  - fr: Incorporez le beurre juste avant de servir.
    en: Work in the butter just before serving.
