title: {fr: Mchuzi wa kuku, en: Mchuzi wa kuku}
aliases: [wali kuku, rosti la kuku]
summary:
  fr: Poulet cuit au citron vert et au gingembre, puis mijoté à la tomate, le déjeuner du dimanche sur du riz.
  en: Chicken cooked with lime and ginger, then simmered in tomato, Sunday lunch over rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: everyday
keeps: 3
freezes: true
goes_with: [ke-terere, ke-kachumbari]
starch: {side: tz-wali-mweupe, dish: {fr: Mchuzi wa kuku, en: Mchuzi wa kuku}, alternatives: [ke-ugali, ke-chapati-nature, tz-wali-wa-nazi]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth rust orange, toppings: [drumstick, potato]}
ingredients:
  - 900 g chicken | en morceaux | in pieces
  - 20 g ginger | pilé | crushed
  - 3 clove garlic | pilé | crushed
  - 1 lime
  - 350 ml water
  - 2 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 4 tomato | râpées | grated
  - 2 tsp curry_powder
  - 2 potato | pelées, en quartiers | peeled and quartered
  - 320 g rice for_starch
  - salt
steps:
  - fr: Frottez le poulet de gingembre, d’ail, de sel et du jus du citron vert. Ajoutez l’eau, couvrez et cuisez 18 min à feu moyen.
    en: Rub the chicken with the ginger, garlic, salt and lime juice. Add the water, cover and cook for 18 min over medium heat.
  - fr: Sortez les morceaux en gardant leur jus et dorez-les 6 min dans l’huile avec l’oignon.
    en: Lift out the pieces, saving their liquid, and brown them with the onion in the oil for 6 min.
  - fr: Ajoutez les tomates et le curry, remuez 4 min, puis mettez les pommes de terre et le jus. Laissez mijoter 22 min, jusqu’à ce qu’elles soient tendres et le poulet cuit à l’os.
    en: Add the tomatoes and curry powder, stir for 4 min, then put in the potatoes and the liquid. Simmer for 22 min, until they are tender and the chicken is cooked to the bone.
  - fr: Pendant ce temps, versez le riz lavé dans deux volumes d’eau bouillante salée et oubliez-le 18 min sous le couvercle, à petit feu.
    en: Meanwhile, pour the washed rice into two volumes of boiling salted water and leave it under the lid for 18 min on a small flame.
    for_starch: true
