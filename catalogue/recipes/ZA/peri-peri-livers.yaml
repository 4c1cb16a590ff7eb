title: {fr: Foies de volaille peri-peri, en: Peri-peri chicken livers}
summary:
  fr: Foies saisis dans une sauce piquante et crémée, à saucer au petit pain comme dans les bistrots de Johannesburg.
  en: Seared livers in a hot, creamy sauce, mopped up with a roll as in Johannesburg’s taverns.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: everyday
keeps: 2
starch: {side: sn-pain, dish: {fr: Foies de volaille peri-peri, en: Peri-peri chicken livers}, alternatives: [za-stywe-pap, ci-riz-blanc]}
art: {vessel: skillet, plating: pool, sauce: creamy rust, toppings: [meat dark_brown, chilli, bun]}
ingredients:
  - 550 g chicken_liver
  - 1 onion
  - 3 clove garlic
  - 3 bird_chilli
  - 2 tsp paprika
  - 2 tomato
  - 70 ml cream
  - 0.5 lemon
  - 1 tbsp vegetable_oil
  - 4 bread_roll for_starch
  - salt
steps:
  - fr: Parez et épongez les foies de poulet. Saisissez-les 4 min dans l’huile très chaude et sortez-les.
    en: Trim and blot the chicken livers. Sear them in the very hot oil for 4 min and take them out.
  - fr: Faites fondre à leur place l’oignon, l’ail et les piments hachés avec le paprika, puis les tomates râpées, 8 min en tout.
    en: In their place soften the chopped onion, garlic and chillies with the paprika, then the grated tomatoes, 8 min altogether.
  - fr: Ajoutez la crème et les foies, salez et laissez frémir 5 min, jusqu’à ce qu’ils soient cuits à cœur.
    en: Add the cream and livers, season and simmer for 5 min, until they are cooked through.
  - fr: Relevez d’un jus de citron et servez dans la poêle.
    en: Sharpen with lemon juice and serve from the pan.
  - fr: Ouvrez les petits pains pour saucer.
    en: Split the bread rolls for mopping up.
    for_starch: true
