couscous_water:
  questions:
    - Combien d’eau pour le couscous ?
    - How much water for couscous?
  fr: Comptez 1 volume d’eau bouillante salée pour 1 de couscous précuit. Couvrez 5 min, puis égrenez.
  en: Use 1 part boiling salted water to 1 of instant couscous. Cover for 5 min, then fluff.

sauce_portion:
  questions:
    - Combien de soupe par personne ?
    - How much stew per person?
  fr: Par adulte, comptez environ 250 ml de sauce, ou 400 ml de soupe servie en plat.
  en: For each adult, allow about 250 ml of stew, or 400 ml of soup as a main course.

snack_portion:
  questions:
    - Combien de beignets par personne ?
    - How many samosas per person?
    - Combien de pastels par personne ?
  fr: Comptez 3 à 4 pièces par personne avant un repas, et 8 à 10 s’il n’y a rien d’autre.
  en: Allow 3 to 4 pieces a person before a meal, and 8 to 10 if there is nothing else.

beans_tin:
  questions:
    - Haricots secs ou en boîte, quelle quantité ?
    - How much dried beans for a tin?
    - Tinned chickpeas instead of dried
  fr: Une boîte de 400 g donne environ 240 g égouttés, soit 100 g de légumes secs. Rincez-les et ajoutez-les 10 min avant la fin.
  en: A 400 g tin gives about 240 g drained, which is 100 g dried. Rinse them and add them 10 min before the end.

ladle_volume:
  questions:
    - Combien fait une louche ?
    - How much is a ladle?
    - Une louche en ml
    - En louches, ça donne quoi ?
  fr: Une louche moyenne contient 100 à 150 ml. Vérifiez la vôtre avec un verre gradué.
  en: A medium ladle holds 100 to 150 ml. Check yours with a measuring jug.

butter_spoon:
  questions:
    - Une cuillère de beurre en grammes
    - A stick of butter in grams
    - A cup of butter in grams
    - Grammes de beurre sans balance
    - Grams of margarine in tablespoons
  fr: Une cuillère à soupe rase de beurre pèse environ 15 g, un bâton américain 113 g et une tasse 225 g.
  en: A level tablespoon of butter weighs about 15 g, an American stick 113 g and a cup 225 g.

fan_oven:
  questions:
    - Four à chaleur tournante
    - Fan oven temperature
    - Chaleur tournante
    - Fan oven
  fr: "En chaleur tournante, baissez de 20 °C : 200 °C deviennent 180 °C. Surveillez un peu plus tôt."
  en: "In a fan oven, go 20 °C lower: 200 °C becomes 180 °C. Check a little earlier."

oil_amount:
  questions:
    - Combien d’huile dans la sauce ?
    - How much oil for stew?
  fr: Pour une sauce de tous les jours, 1 cuillère à soupe par personne suffit.
  en: For an everyday stew, 1 tablespoon a person is enough.

swallow_portion:
  questions:
    - How much garri per person?
    - Combien de farine de maïs par personne ?
    - How much swallow per person?
    - How much yam flour per person?
    - How much gari for a teenager?
  fr: Pour une pâte, comptez 100 à 125 g de farine ou de gari par adulte, soit environ 1 kg pour 8 à 10 personnes.
  en: For a swallow, allow 100 to 125 g of flour or gari per adult, so about 1 kg for 8 to 10 people.
