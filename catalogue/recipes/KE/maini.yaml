title: {fr: Maini, en: Maini}
aliases: [liver wet fry]
summary:
  fr: Foie de bœuf en sauce tomate courte, servi sur du riz les soirs pressés.
  en: Beef liver in a thick tomato gravy, served over rice on busy evenings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: sometimes
keeps: 1
goes_with: [ke-terere]
starch: {side: tz-wali-mweupe, dish: {fr: Maini, en: Maini}, alternatives: [ke-ugali, ke-chapati-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: chunky brown, toppings: [meat dark_brown, pepper green]}
ingredients:
  - 300 g rice for_starch
  - 450 g beef_liver | paré, en dés | trimmed and diced
  - 2 tbsp vegetable_oil
  - 1 onion | émincé | sliced
  - 1 green_pepper | en dés | diced
  - 10 g ginger | râpé | grated
  - 3 tomato | râpées | grated
  - salt
steps:
  - fr: Saisissez le foie 3 min dans l’huile très chaude et sortez-le.
    en: Seal the liver in the very hot oil for 3 min and take it out.
  - fr: Pendant ce temps, mettez le riz à cuire dans deux fois son volume d’eau salée, 16 min à couvert, pour qu’il soit prêt avec le foie.
    en: Meanwhile, start the rice in twice its volume of salted water, covered, for 16 min, so it is ready with the liver.
    for_starch: true
  - fr: Dans la poêle du foie, mettez l’oignon, le poivron vert, le gingembre et les tomates, et cuisez 8 min.
    en: Put the onion, green pepper, ginger and tomatoes in the liver’s pan and cook for 8 min.
  - fr: Remettez le foie 4 min, juste le temps qu’il soit cuit à cœur, et salez.
    en: Return the liver for 4 min, just until cooked through, and season.
