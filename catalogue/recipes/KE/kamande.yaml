title: {fr: Kamande, en: Kamande}
summary:
  fr: Lentilles brunes à l’ail et au garam masala, servies sur du riz pour un dîner sans viande.
  en: Brown lentils with garlic and garam masala, served over rice for a meatless dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 3
freezes: true
starch: {side: tz-wali-mweupe, dish: {fr: Kamande, en: Kamande}, alternatives: [ke-chapati-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: beans brown, finish: herbs}
ingredients:
  - 200 g lentils
  - 750 ml water
  - 1 onion | haché | chopped
  - 4 clove garlic | pilé | crushed
  - 2 tbsp vegetable_oil
  - 3 tomato | râpées | grated
  - 1 tsp garam_masala
  - 280 g rice for_starch
  - salt
steps:
  - fr: Attendrissez les lentilles dans l’eau, 25 min à petits bouillons.
    en: Soften the lentils in the water at a gentle boil for 25 min.
  - fr: Pendant ce temps, faites roussir l’oignon et l’ail dans l’huile, ajoutez les tomates et le garam masala et cuisez 8 min.
    en: Meanwhile, brown the onion and garlic in the oil, add the tomatoes and garam masala and cook for 8 min.
  - fr: Transvasez-y les lentilles avec leur jus, salez et laissez réduire 15 min.
    en: Transfer the lentils and their liquid to it, season and reduce for 15 min.
  - fr: Pendant ce temps, faites absorber au riz deux fois son volume d’eau salée, 15 min à couvert, et nappez-le de lentilles.
    en: Meanwhile, let the rice absorb twice its volume of salted water, covered, for 15 min, and smother it with the lentils.
    for_starch: true
