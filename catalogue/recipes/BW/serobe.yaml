title: {fr: Serobe, en: Serobe}
summary:
  fr: Abats coupés très fin et fondus dans leur jus, le premier plat servi quand on abat une bête.
  en: Offal cut very small and cooked down in its juices, the first dish served when an animal is slaughtered.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 160
frequency: sometimes
occasions: [ceremony]
keeps: 2
freezes: true
starch: {side: bw-bogobe, dish: {fr: Serobe, en: Serobe}, alternatives: [za-stywe-pap, za-samp]}
art: {vessel: enamel, plating: beside, base: mash tan, sauce: minced brown}
ingredients:
  - 600 g tripe | nettoyées | cleaned
  - 200 g lamb_liver
  - 1 onion | haché | chopped
  - 0.5 tsp black_pepper
  - 320 g sorghum_flour for_starch
  - 1 l water for_starch
  - salt
steps:
  - fr: Faites cuire les tripes 1 h 50, couvertes d’eau salée, et le foie avec elles pour le dernier quart d’heure.
    en: Cook the tripe for 1 h 50, covered with salted water, and the liver with it for the last quarter of an hour.
  - fr: Coupez le tout aux ciseaux en tout petits bouts.
    en: Snip it all into tiny bits with scissors.
  - fr: Remettez dans le jus avec l’oignon et le poivre, et réduisez 30 min en hachis épais.
    en: Return to the liquid with the onion and black pepper, and reduce for 30 min to a thick hash.
  - fr: Pendant ce temps, cuisez la farine de sorgho 22 min dans l’eau, en la battant souvent, pour une pâte ferme à servir dessous.
    en: Meanwhile, cook the sorghum flour in the water for 22 min, beating often, for a stiff porridge to go underneath.
    for_starch: true
