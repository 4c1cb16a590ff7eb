title: {fr: Ibiharage, en: Ibiharage}
aliases: [haricots burundais, umuceri n’ibiharage]
summary:
  fr: Haricots bouillis puis frits à l’oignon et à l’huile de palme, présents chaque jour dans l’assiette burundaise.
  en: Beans boiled and then fried with onion in palm oil, on Burundian plates every day.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 105
frequency: everyday
keeps: 3
freezes: true
goes_with: [ke-terere]
starch: {side: tz-wali-mweupe, dish: {fr: Ibiharage, en: Ibiharage}, alternatives: [rw-ubugali, rw-ibijumba, rw-kawunga]}
advance:
  hours: 8
  fr: Ôtez les petits cailloux des haricots rouges et faites-les tremper.
  en: Pick any small stones out of the kidney beans and soak them.
art: {vessel: calabash, plating: beside, base: rice, sauce: beans dark_brown orange, toppings: [onion]}
ingredients:
  - 360 g kidney_beans
  - 3 onion | hachés | chopped
  - 3 clove garlic | écrasé | crushed
  - 1 bird_chilli optional
  - 3 tbsp palm_oil
  - 400 g rice for_starch
  - salt
steps:
  - fr: Mettez les haricots rincés dans une eau claire. Après 10 min à gros bouillons, laissez-les cuire 1 h 10, puis égouttez-les.
    en: Put the rinsed beans in clean water. After 10 min at a hard boil, let them cook for 1 h 10, then drain.
  - fr: Pendant ce temps, cuisez le riz 18 min dans deux fois son volume d’eau salée et tenez-le couvert.
    en: Meanwhile, cook the rice for 18 min in twice its volume of salted water and keep it covered.
    for_starch: true
  - fr: Faites dorer les oignons 8 min dans l’huile de palme, puis ajoutez l’ail et le piment.
    en: Brown the onions in the palm oil for 8 min, then add the garlic and chilli.
  - fr: Faites-y frire les haricots 8 min avec du sel, jusqu’à ce que leur peau se fende.
    en: Fry the beans in this for 8 min with salt, until their skins crack.
