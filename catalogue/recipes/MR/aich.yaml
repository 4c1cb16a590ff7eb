title: {fr: Aïch, en: Aish}
aliases: [al-aïch, el aich]
summary:
  fr: Épaisse pâte de mil entourée de lait, le souper des campements de la Guebla.
  en: A thick millet paste surrounded by milk, supper in the camps of the Guebla.
type: main
meals: [breakfast, dinner]
servings: 4
minutes: 35
frequency: everyday
occasions: [suhoor]
keeps: 0
art: {vessel: calabash, plating: beside, base: ball tan, sauce: creamy white, toppings: [butter]}
ingredients:
  - 300 g millet_flour
  - 950 ml water
  - 800 ml milk
  - 1.5 tbsp ghee
  - salt
steps:
  - fr: Jetez la farine de mil en tas dans l’eau bouillante salée et laissez-la chauffer 5 min sans y toucher.
    en: Tip the millet flour in a heap into the boiling salted water and let it heat for 5 min untouched.
  - fr: Écrasez-la ensuite à la spatule de bois et tournez 18 min sur feu doux, jusqu’à obtenir une masse lisse et compacte.
    en: Then crush it with a wooden spatula and stir it over low heat for 18 min, to a smooth, compact mass.
  - fr: Dressez en dôme, mettez le ghee dans un creux au sommet et versez le lait tiédi tout autour.
    en: Shape into a dome, put the ghee in a dent at the top and pour the warmed milk all around.
