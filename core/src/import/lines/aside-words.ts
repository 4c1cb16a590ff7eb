import { createWordSet } from './word-set';

const addVerbEndings = (text: string): string => text.replace(/\S+/g, '$&e $&er $&ez $&ee $&ent');

/**
 * The words of a cook's remark: "si tu trouves", "old layer is best". Each opens a note. None may
 * name a food, or a form of one that is another product, such as "juice" or "leaf".
 */
export const ASIDE_WORDS = createWordSet(
  addVerbEndings(`trouv achet ajout rajout aim préfér support piqu perc éclat gard laiss enlev retir
    oubli évit utilis demand dépann march chang dos ajust diminu augment doubl compt goût lav rinc
    tremp coup pil écras mix épluch nettoy emball ficel attach envelopp dor décor colli color parfum
    assaisonn accompagn mouill dilu délay mélang arros badigeonn graiss saupoudr termin commenc
    rest manqu exagér abus lésin forc rat donn mang prépar cuisin command remplac émond vérifi`),
  `faut fais fait faire faites mets met mettre mettez prends prend prendre prenez prévoir prévois
  veux veut veulent voulez peux peut pouvez sais sait dois doit suffit suffisent suffira dépend épaissir
  adoucir attendrir lier ramollir rafraîchir ouvert ouverte ouvrir finir fin bouillir revenir
  je j me m moi te t toi nous elle ils leur eux ceux celle celui ce cet cette ces mon ma mes notre
  qui que qu quoi quand comment car parce mais donc sauf surtout aussi encore même plutôt jamais
  toujours vraiment absolument impérativement obligatoire obligé important éventuellement idéalement
  uniquement seulement seul seule juste tout toute tous rien ne ni ya oui hein deh dè là stp svp merci
  minimum maximum max min moins plus dans chez sur sous avant après pendant part côté hauteur œil oeil
  pif feeling vue gré guise moyen poche budget cher chère pays village fleuve mer brousse jardin
  quartier coin boutique boutiquier boucher poissonnier épicerie supermarché marché magasin
  saison jour matin soir hier demain fois enfant adulte invité mari papa maman famille gens tête
  bonus secret astuce idéal meilleur meilleure vrai vraie simple normal normale classique spécial
  spéciale habituel marque importe sorte genre type poids main poing doigt pouce moule décor épais
  gras grasse vieux vieille propre vivant vivante costaud généreux généreuse moyennement`,
  `but no not dont don t do does just only abeg please pls o oo ooo sha jare eh lol really maybe
  optional optionally preferably ideally usually always never even especially such especially
  i we they he she me us them him her our their this that those these who what which whatever whichever
  where when how because so too also else either any much many most least less more enough extra
  is are was be been am have has got get can cant cannot could will would should must may
  want wants need needs like likes love prefer prefers use using buy bought find found ask take handle
  reduce increase add added skip omit leave remove keep save put make makes made try adjust go goes
  works work gives give depends soak wash rinse clean chop slice blend grind pound crush peel fry boil
  thicken thickening wrap wrapping coat coating bind binding finish finishing rolling kneading dipping
  soaking washing boiling blending steaming roasting grilling baking mixing
  best better fine good great perfect nicer sweeter cheap cheaper real proper original normal usual
  old new first last later before after ahead night day yesterday from by per till until
  market shop store butcher village home homemade garden kids children adults people person husband
  guests family brave eye hand fist thumb pocket budget money worth brand excess very quite`,
);
