title: {fr: Thiébou niébé, en: Thiebou niebe}
aliases: [ceebu ñebbe, riz au niébé]
summary:
  fr: Le riz rouge des jours sans poisson, où le niébé et le chou tiennent le centre du bol.
  en: Red rice for days without fish, with black-eyed beans and cabbage in the middle of the bowl.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: sometimes
keeps: 1
goes_with: [sn-beugueudj]
art: {vessel: enamel, plating: crown, base: rice rust, toppings: [beans cream, cabbage, carrot]}
ingredients:
  - 130 g black_eyed_peas
  - 5 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 3 tbsp tomato_paste
  - 2 clove garlic | pilé | pounded
  - 1 tbsp soumbala
  - 1.2 l water | pour le bouillon | for the broth
  - 250 g cabbage | en quartiers | in wedges
  - 1 carrot
  - 500 g broken_rice
  - salt
steps:
  - fr: Faites bouillir vivement le niébé 10 min dans beaucoup d’eau, puis laissez-le s’attendrir 30 min à petit feu. Égouttez.
    en: Boil the black-eyed beans hard in plenty of water for 10 min, then let them soften on a low flame for 30 min. Drain.
  - fr: Pendant ce temps, faites frire les oignons et le concentré de tomate 8 min dans l’huile. Ajoutez l’ail, le soumbala, l’eau, le chou, la carotte et du sel, et laissez mijoter 25 min à couvert.
    en: Meanwhile, fry the onions and tomato purée in the oil for 8 min. Add the garlic, locust beans, water, cabbage, carrot and salt, and simmer, covered, for 25 min.
  - fr: Mettez les légumes de côté et versez le riz rincé et le niébé dans le bouillon, en complétant d’eau s’il ne les recouvre pas. Couvrez bien et cuisez 25 min à feu minimal.
    en: Put the vegetables aside and tip the rinsed rice and beans into the broth, topping up with water if they are not submerged. Cover tightly and cook on minimum heat for 25 min.
  - fr: Retournez le riz dans un plat et coiffez-le du chou et de la carotte.
    en: Turn the rice out onto a dish and crown it with the cabbage and carrot.
